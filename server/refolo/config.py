"""Server settings, read from environment variables."""

from dataclasses import dataclass
from pathlib import Path
from zoneinfo import ZoneInfo, available_timezones

from environs import Env, validate


@dataclass(frozen=True)
class Region:
    name: str
    time_zone: ZoneInfo
    south: float
    west: float
    north: float
    east: float


@dataclass(frozen=True)
class Publisher:
    name: str
    email: str
    address: str


@dataclass(frozen=True)
class Config:
    secret_key: str
    database_url: str
    # None selects PostgreSQL as the Celery broker and limits the API to one process.
    redis_url: str | None
    public_url: str
    smtp_url: str
    mail_sender: str
    media_directory: Path
    import_directory: Path
    trusted_proxy_count: int
    public_cache_seconds: float
    region: Region
    publisher: Publisher

    @property
    def sqlalchemy_url(self) -> str:
        return "postgresql+psycopg://" + self.database_url.partition("://")[2]


def load_config() -> Config:
    """Read the environment. Raises EnvValidationError naming every missing or invalid variable."""
    env = Env(eager=False)
    secret_key = env.str("SECRET_KEY", validate=validate.Length(min=32))
    database_url = env.str("DATABASE_URL", validate=validate.Regexp("postgres(ql)?://"))
    redis_url = env.str("REDIS_URL", None)
    public_url = env.str("PUBLIC_URL", validate=validate.URL(require_tld=False))
    smtp_url = env.str("SMTP_URL", validate=validate.Regexp(r"(smtp|smtps|smtp\+starttls)://"))
    mail_sender = env.str("MAIL_SENDER")
    media_directory = env.path("MEDIA_DIRECTORY")
    import_directory = env.path("IMPORT_DIRECTORY")
    trusted_proxy_count = env.int("TRUSTED_PROXY_COUNT", 0, validate=validate.Range(min=0))
    public_cache_seconds = env.float("PUBLIC_CACHE_SECONDS", 2, validate=validate.Range(0, 2))
    region_name = env.str("REGION_NAME")
    time_zone_name = env.str(
        "REGION_TIME_ZONE",
        validate=validate.OneOf(available_timezones(), error="Not an IANA time zone name."),
    )
    region_bounds = env.list("REGION_BOUNDS", subcast=float, validate=validate.Length(equal=4))
    publisher = Publisher(
        name=env.str("PUBLISHER_NAME"),
        email=env.str("PUBLISHER_EMAIL", validate=validate.Email()),
        address=env.str("PUBLISHER_ADDRESS"),
    )
    env.seal()

    south, west, north, east = region_bounds
    return Config(
        secret_key=secret_key,
        database_url=database_url,
        redis_url=redis_url or None,
        public_url=public_url.rstrip("/"),
        smtp_url=smtp_url,
        mail_sender=mail_sender,
        media_directory=media_directory.resolve(),
        import_directory=import_directory.resolve(),
        trusted_proxy_count=trusted_proxy_count,
        public_cache_seconds=public_cache_seconds,
        region=Region(region_name, ZoneInfo(time_zone_name), south, west, north, east),
        publisher=publisher,
    )
