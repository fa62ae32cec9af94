"""Public HTML pages: terms, privacy, contact and account deletion."""
