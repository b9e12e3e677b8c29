//! Runs a connection actor on a byte stream, with a bounded outgoing queue.

use std::future::poll_fn;
use std::io;
use std::pin::{Pin, pin};
use std::task::{Context, Poll, ready};
use std::time::Duration;

use actix::AsyncContext;
use actix_web_actors::ws::WebsocketContext;
use bytes::{Buf, Bytes, BytesMut};
use futures_util::{Stream, stream};
use tokio::io::{AsyncRead, AsyncWrite, AsyncWriteExt};

use super::connection::Connection;
use super::endpoint::Endpoint;
use super::message_reader::MessageReader;

/// Output that the kernel has not accepted. A peer that is further behind is disconnected.
pub const MAX_QUEUED_BYTES: usize = 1024 * 1024;
const FLUSH_TIMEOUT: Duration = Duration::from_secs(2);

/// Serves one WebSocket until either side closes it.
pub async fn run_connection(
    endpoint: Box<dyn Endpoint>,
    messages: MessageReader<impl AsyncRead + Unpin + 'static>,
    mut writer: impl AsyncWrite + Unpin,
) -> io::Result<()> {
    // `messages` replaces the context's own reader, whose input therefore never yields.
    let mut output = pin!(WebsocketContext::with_factory(stream::pending(), |context| {
        context.add_stream(messages);
        Connection::new(endpoint)
    }));
    let mut queue = BytesMut::new();
    poll_fn(|context| poll_output(context, output.as_mut(), &mut queue, &mut writer)).await?;
    tokio::time::timeout(FLUSH_TIMEOUT, writer.write_all(&queue)).await?
}

/// Polls the actor even while the peer is not reading, so that its timers and mailbox keep running.
/// Completes when the actor has stopped.
fn poll_output(
    context: &mut Context<'_>,
    output: Pin<&mut impl Stream<Item = actix_web::Result<Bytes>>>,
    queue: &mut BytesMut,
    writer: &mut (impl AsyncWrite + Unpin),
) -> Poll<io::Result<()>> {
    match output.poll_next(context) {
        Poll::Ready(Some(Ok(frames))) => {
            queue.unsplit(frames.into());
            // Yields before the next poll, so that a busy connection cannot starve its worker.
            context.waker().wake_by_ref();
        }
        Poll::Ready(Some(Err(error))) => {
            return Poll::Ready(Err(io::Error::other(error.to_string())));
        }
        Poll::Ready(None) => return Poll::Ready(Ok(())),
        Poll::Pending => {}
    }
    if poll_write_queue(context, queue, writer)?.is_pending() && queue.len() > MAX_QUEUED_BYTES {
        return Poll::Ready(Err(io::Error::other(format!(
            "outgoing queue exceeds {MAX_QUEUED_BYTES} bytes"
        ))));
    }
    Poll::Pending
}

fn poll_write_queue(
    context: &mut Context<'_>,
    queue: &mut BytesMut,
    writer: &mut (impl AsyncWrite + Unpin),
) -> Poll<io::Result<()>> {
    while !queue.is_empty() {
        match ready!(Pin::new(&mut *writer).poll_write(context, queue))? {
            0 => return Poll::Ready(Err(io::ErrorKind::WriteZero.into())),
            byte_count => queue.advance(byte_count),
        }
    }
    // An idle connection holds no buffer.
    *queue = BytesMut::new();
    Poll::Ready(Ok(()))
}
