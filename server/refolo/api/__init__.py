"""HTTP building blocks shared by every feature package."""
