def build_environment(database_url, data_directory):
    """Return a complete set of valid server settings."""
    return {
        "SECRET_KEY": "test-secret-key-with-at-least-32-characters",
        "DATABASE_URL": database_url,
        "REDIS_URL": "",
        "PUBLIC_URL": "http://localhost",
        "SMTP_URL": "smtp://127.0.0.1:2525",
        "MAIL_SENDER": "Refolo <noreply@example.org>",
        "MEDIA_DIRECTORY": str(data_directory / "media"),
        "IMPORT_DIRECTORY": str(data_directory / "imports"),
        "PUBLIC_CACHE_SECONDS": "0",
        "REGION_NAME": "Test Strait",
        "REGION_TIME_ZONE": "Europe/Rome",
        "REGION_BOUNDS": "37.9,15.4,38.3,15.9",
        "PUBLISHER_NAME": "Test Publisher",
        "PUBLISHER_EMAIL": "editor@example.org",
        "PUBLISHER_ADDRESS": "1 Harbour Road",
    }
