"""Development entry point of the server, its stand-ins and its sample data."""
