"""Public pages for shared links, with preview tags and a link into the app."""
