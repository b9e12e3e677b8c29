use super::PassageCategory;

impl PassageCategory {
    pub const ALL: [Self; 4] = [Self::Person, Self::Vehicle, Self::Animal, Self::Other];

    /// An unknown name is `Other`.
    pub(super) fn from_name(name: &str) -> Self {
        match name.trim().to_ascii_lowercase().as_str() {
            "person" => Self::Person,
            "vehicle" => Self::Vehicle,
            "animal" => Self::Animal,
            _ => Self::Other,
        }
    }

    /// The higher value is notified in preference to the lower.
    pub fn get_priority(self) -> u8 {
        match self {
            Self::Person => 3,
            Self::Vehicle => 2,
            Self::Animal => 1,
            Self::Other => 0,
        }
    }

    pub(super) fn get_default_sentence(self) -> &'static str {
        match self {
            Self::Person => "A person passed the camera.",
            Self::Vehicle => "A vehicle passed the camera.",
            Self::Animal => "An animal passed the camera.",
            Self::Other => "Something moved in front of the camera.",
        }
    }
}
