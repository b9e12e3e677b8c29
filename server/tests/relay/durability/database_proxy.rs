use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;
use url::Url;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum ProxyMode {
    Forwarding,
    /// Closes every connection, as a stopped server does.
    Closing,
    /// Keeps connections open and forwards nothing, as a broken network does. They are closed when
    /// forwarding resumes.
    Stalling,
}

/// A TCP proxy between the relay and the test's database.
pub struct DatabaseProxy {
    pub url: Url,
    mode: watch::Sender<ProxyMode>,
}

impl DatabaseProxy {
    pub async fn start(database_url: &Url) -> Self {
        let target =
            format!("{}:{}", database_url.host_str().unwrap(), database_url.port().unwrap_or(5432));
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mut url = database_url.clone();
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port())).unwrap();

        let (mode, mode_receiver) = watch::channel(ProxyMode::Forwarding);
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(serve_connection(client, target.clone(), mode_receiver.clone()));
            }
        });
        Self { url, mode }
    }

    pub fn set_mode(&self, mode: ProxyMode) {
        self.mode.send_replace(mode);
    }
}

async fn serve_connection(
    mut client: TcpStream,
    target: String,
    mut mode: watch::Receiver<ProxyMode>,
) {
    let mut server = TcpStream::connect(target).await.unwrap();
    for stream in [&client, &server] {
        stream.set_nodelay(true).unwrap();
    }
    tokio::select! {
        biased;
        _ = mode.wait_for(|&mode| mode != ProxyMode::Forwarding) => {}
        _ = copy_bidirectional(&mut client, &mut server) => return,
    }
    mode.wait_for(|&mode| mode != ProxyMode::Stalling).await.ok();
}
