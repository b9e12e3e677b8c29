//! Runs the asynchronous work of one connection in order of arrival.

use std::cell::RefCell;
use std::collections::VecDeque;
use std::rc::Rc;

use futures_util::future::LocalBoxFuture;

pub const MAX_QUEUED_TASKS: usize = 128;

type Task = LocalBoxFuture<'static, ()>;

#[derive(Debug, thiserror::Error)]
#[error("more than {MAX_QUEUED_TASKS} events wait for their handlers")]
pub struct QueueFullError;

/// Tasks outlive the queue, so an acknowledgement that precedes a disconnect is still recorded.
#[derive(Default)]
pub struct TaskQueue {
    /// `None` while no task runs.
    waiting_tasks: Rc<RefCell<Option<VecDeque<Task>>>>,
}

impl TaskQueue {
    pub fn push(&self, task: Task) -> Result<(), QueueFullError> {
        let mut waiting_tasks = self.waiting_tasks.borrow_mut();
        match waiting_tasks.as_mut() {
            Some(tasks) if tasks.len() >= MAX_QUEUED_TASKS => return Err(QueueFullError),
            Some(tasks) => tasks.push_back(task),
            None => {
                *waiting_tasks = Some(VecDeque::from([task]));
                let queue = Self { waiting_tasks: Rc::clone(&self.waiting_tasks) };
                actix::spawn(queue.run_tasks());
            }
        }
        Ok(())
    }

    /// Drops the tasks that have not started.
    pub fn clear(&self) {
        if let Some(tasks) = self.waiting_tasks.borrow_mut().as_mut() {
            tasks.clear();
        }
    }

    async fn run_tasks(self) {
        while let Some(task) = self.pop_task() {
            task.await;
        }
        self.waiting_tasks.take();
    }

    fn pop_task(&self) -> Option<Task> {
        self.waiting_tasks.borrow_mut().as_mut()?.pop_front()
    }
}
