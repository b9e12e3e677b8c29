//! The scheduled tasks and the job queue.

mod operator_mail;
mod retention;
mod smtp_server;
mod webhook;
mod worker;
