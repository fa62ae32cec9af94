"""Articles, videos, editions and favourites."""
