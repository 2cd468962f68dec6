use std::fmt;

use uuid::Uuid;

/// A position in one user's changes, written as `<lastVersion>.<headVersion>.<cursorToken>`.
#[derive(Clone, Copy)]
pub struct Cursor {
    /// The version of the last record that the client received.
    pub last_version: i64,
    /// The user's newest revision when that page was read.
    pub head_version: i64,
    /// That revision's random token. A mismatch shows that the database was restored.
    pub head_token: Uuid,
}

impl Cursor {
    pub fn parse(text: &str) -> Option<Self> {
        let mut parts = text.splitn(3, '.');
        let cursor = Self {
            last_version: parts.next()?.parse().ok()?,
            head_version: parts.next()?.parse().ok()?,
            head_token: parts.next()?.parse().ok()?,
        };
        (0..=cursor.head_version)
            .contains(&cursor.last_version)
            .then_some(cursor)
    }
}

impl fmt::Display for Cursor {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        write!(
            formatter,
            "{}.{}.{}",
            self.last_version, self.head_version, self.head_token
        )
    }
}
