use std::net::{IpAddr, Ipv4Addr};

use actix_web::HttpRequest;
use actix_web::http::header::X_FORWARDED_FOR;
use ipnet::IpNet;

/// The nearest address that is not a trusted proxy. Each proxy appends its peer to
/// `X-Forwarded-For`, so the header is read from the right, and only while the hop is trusted.
pub fn get_client_address(request: &HttpRequest, trusted_proxies: &[IpNet]) -> IpAddr {
    let mut address =
        request.peer_addr().map_or(Ipv4Addr::UNSPECIFIED.into(), |peer| peer.ip().to_canonical());
    let headers = request.headers().get_all(X_FORWARDED_FOR);
    let hops: Vec<_> = headers.map(|value| String::from_utf8_lossy(value.as_bytes())).collect();
    for hop in hops.iter().flat_map(|value| value.split(',')).rev() {
        let is_trusted = trusted_proxies.iter().any(|network| network.contains(&address));
        match hop.trim().parse::<IpAddr>() {
            Ok(forwarded) if is_trusted => address = forwarded.to_canonical(),
            _ => break,
        }
    }
    address
}
