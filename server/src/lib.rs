//! The relay between Sunpost cameras and the phones that watch them.
