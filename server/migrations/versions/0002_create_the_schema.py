"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "cap_message_states",
        sa.Column("sender", sa.Text(), nullable=False),
        sa.Column("identifier", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("sender", "identifier", name=op.f("pk_cap_message_states")),
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "sport",
            sa.Enum(
                "sailing",
                "kitesurf",
                "windsurf",
                "wingfoil",
                "diving",
                "cycling",
                "other",
                name="eventsport",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("venue", sa.Text(), nullable=False),
        sa.Column("organiser", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(op.f("ix_events_start_date_id"), "events", ["start_date", "id"], unique=False)
    op.create_table(
        "import_logs",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "inbox", "cli", "back_office", name="importsource", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("imported", "refused", name="importstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("counts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("message", sa.Text(), nullable=True),
        sa.Column("content_hash", sa.Text(), nullable=True),
        sa.Column("warnings_issued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_logs")),
    )
    op.create_index(
        op.f("ix_import_logs_content_hash"), "import_logs", ["content_hash"], unique=False
    )
    op.create_index(op.f("ix_import_logs_created_at"), "import_logs", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_import_logs_warnings_issued_at"),
        "import_logs",
        ["warnings_issued_at"],
        unique=False,
    )
    op.create_table(
        "job_runs",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("succeeded_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_job_runs")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("window_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "spots",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("spot", "station", "port", name="spotkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("sports", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("source_spot_id", sa.Text(), nullable=True),
        sa.Column("tide_datum", sa.Text(), nullable=True),
        sa.Column("warning_area_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["source_spot_id"],
            ["spots.id"],
            name=op.f("fk_spots_source_spot_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_spots")),
    )
    op.create_table(
        "warnings",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column(
            "level",
            sa.Enum("yellow", "orange", "red", name="warninglevel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("headline_en", sa.Text(), nullable=True),
        sa.Column("headline_it", sa.Text(), nullable=True),
        sa.Column("text_en", sa.Text(), nullable=True),
        sa.Column("text_it", sa.Text(), nullable=True),
        sa.Column("valid_from", sa.DateTime(timezone=True), nullable=False),
        sa.Column("valid_to", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sender", sa.Text(), nullable=True),
        sa.Column("message_identifier", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_warnings")),
    )
    op.create_index(op.f("ix_warnings_valid_to"), "warnings", ["valid_to"], unique=False)
    op.create_table(
        "current_points",
        sa.Column("port_id", sa.Text(), nullable=False),
        sa.Column("time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("speed_kn", sa.Double(), nullable=False),
        sa.Column("dir_deg", sa.Integer(), nullable=True),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["port_id"], ["spots.id"], name=op.f("fk_current_points_port_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("port_id", "time", name=op.f("pk_current_points")),
    )
    op.create_table(
        "forecast_points",
        sa.Column("spot_id", sa.Text(), nullable=False),
        sa.Column("time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("speed_kn", sa.Double(), nullable=False),
        sa.Column("gust_kn", sa.Double(), nullable=True),
        sa.Column("dir_deg", sa.Integer(), nullable=False),
        sa.Column("air_temp_c", sa.Double(), nullable=True),
        sa.Column("pressure_hpa", sa.Double(), nullable=True),
        sa.Column("wave_height_m", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["spot_id"], ["spots.id"], name=op.f("fk_forecast_points_spot_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("spot_id", "time", name=op.f("pk_forecast_points")),
    )
    op.create_table(
        "stations",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("spot_id", sa.Text(), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["spot_id"], ["spots.id"], name=op.f("fk_stations_spot_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stations")),
        sa.UniqueConstraint("key_hash", name=op.f("uq_stations_key_hash")),
    )
    op.create_index(op.f("ix_stations_spot_id"), "stations", ["spot_id"], unique=False)
    op.create_table(
        "tide_events",
        sa.Column("port_id", sa.Text(), nullable=False),
        sa.Column("time", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "type",
            sa.Enum("high", "low", name="tidetype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("height_m", sa.Double(), nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["port_id"], ["spots.id"], name=op.f("fk_tide_events_port_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("port_id", "time", name=op.f("pk_tide_events")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("terms_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "units",
            sa.Enum("kn", "kmh", "ms", name="speedunit", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "language",
            sa.Enum("en", "it", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "appearance",
            sa.Enum("system", "light", "dark", name="appearance", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("home_spot_id", sa.Text(), nullable=True),
        sa.Column("notifications_enabled", sa.Boolean(), nullable=False),
        sa.Column("email_alerts_enabled", sa.Boolean(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "active", "suspended", "deleted", name="userstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("is_staff", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("erased_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["home_spot_id"], ["spots.id"], name=op.f("fk_users_home_spot_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("push_token", name=op.f("uq_users_push_token")),
    )
    op.create_table(
        "warning_ports",
        sa.Column("warning_id", sa.Text(), nullable=False),
        sa.Column("port_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["port_id"], ["spots.id"], name=op.f("fk_warning_ports_port_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["warning_id"],
            ["warnings.id"],
            name=op.f("fk_warning_ports_warning_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("warning_id", "port_id", name=op.f("pk_warning_ports")),
    )
    op.create_table(
        "wind_readings",
        sa.Column("spot_id", sa.Text(), nullable=False),
        sa.Column("minute", sa.DateTime(timezone=True), nullable=False),
        sa.Column("time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("speed_kn", sa.Double(), nullable=False),
        sa.Column("gust_kn", sa.Double(), nullable=True),
        sa.Column("dir_deg", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["spot_id"], ["spots.id"], name=op.f("fk_wind_readings_spot_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("spot_id", "minute", name=op.f("pk_wind_readings")),
    )
    op.create_table(
        "ads",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "boats",
                "kite",
                "windsurf",
                "wing_foil",
                "diving",
                "clothing",
                "cycling",
                "other",
                name="adcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "condition",
            sa.Enum("new", "used", name="adcondition", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("town", sa.Text(), nullable=False),
        sa.Column(
            "owner_status",
            sa.Enum(
                "draft",
                "active",
                "sold",
                "hidden",
                "deleted",
                name="adstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "to_tsvector('unaccented', translate(title || ' ' || description || ' ' || town, '/.-_@:,<>&', '          '))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "moderation_reason",
            sa.Enum(
                "expired", "reported", "removed", name="hiddenreason", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ads_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ads")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_ads_user_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_ads_category_published_at_id"),
        "ads",
        ["category", "published_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_ads_published_at_id"), "ads", ["published_at", "id"], unique=False)
    op.create_index(
        op.f("ix_ads_search_vector"),
        "ads",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        op.f("ix_ads_user_id_created_at_id"), "ads", ["user_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "alert_notifications",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("spot_id", sa.Text(), nullable=False),
        sa.Column("fired_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reading_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("speed_kn", sa.Double(), nullable=False),
        sa.Column("gust_kn", sa.Double(), nullable=True),
        sa.Column("dir_deg", sa.Integer(), nullable=True),
        sa.Column("is_push_pending", sa.Boolean(), nullable=False),
        sa.Column("is_email_pending", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["spot_id"],
            ["spots.id"],
            name=op.f("fk_alert_notifications_spot_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_alert_notifications_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert_notifications")),
    )
    op.create_index(
        op.f("ix_alert_notifications_id"),
        "alert_notifications",
        ["id"],
        unique=False,
        postgresql_where=sa.text("is_push_pending OR is_email_pending"),
    )
    op.create_index(
        op.f("ix_alert_notifications_user_id_id"),
        "alert_notifications",
        ["user_id", "id"],
        unique=False,
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Text(), nullable=False),
        sa.Column("blocked_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "crew_posts",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "offer-a-berth",
                "seeking-crew",
                "request",
                name="crewposttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("from_date", sa.Date(), nullable=False),
        sa.Column("to_date", sa.Date(), nullable=False),
        sa.Column("port", sa.Text(), nullable=False),
        sa.Column("places", sa.Integer(), nullable=False),
        sa.Column(
            "owner_status",
            sa.Enum(
                "active",
                "closed",
                "hidden",
                "deleted",
                name="crewpoststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "moderation_reason",
            sa.Enum(
                "expired", "reported", "removed", name="hiddenreason", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_crew_posts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_crew_posts")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_crew_posts_user_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_crew_posts_owner_status_created_at_id"),
        "crew_posts",
        ["owner_status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_crew_posts_owner_status_type_created_at_id"),
        "crew_posts",
        ["owner_status", "type", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_crew_posts_user_id_created_at_id"),
        "crew_posts",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "favourites",
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column(
            "item_type",
            sa.Enum("article", "video", name="favouritetype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("item_id", sa.Text(), nullable=False),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_favourites_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "item_type", "item_id", name=op.f("pk_favourites")),
    )
    op.create_index(op.f("ix_favourites_item_id"), "favourites", ["item_id"], unique=False)
    op.create_table(
        "media_files",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("image", "video", "pdf", name="mediakind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("user_id", sa.Text(), nullable=True),
        sa.Column("byte_count", sa.BigInteger(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_media_files_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_files")),
    )
    op.create_index(op.f("ix_media_files_user_id"), "media_files", ["user_id"], unique=False)
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("moderator_id", sa.Text(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "restore",
                "remove",
                "dismiss",
                "suspend",
                "reinstate",
                name="actiontype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "target_type",
            sa.Enum(
                "ad",
                "crew",
                "report",
                "message",
                "user",
                name="reporttargettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["moderator_id"], ["users.id"], name=op.f("fk_moderation_actions_moderator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_actions")),
    )
    op.create_index(
        op.f("ix_moderation_actions_moderator_id"),
        "moderation_actions",
        ["moderator_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_actions_target_type_target_id"),
        "moderation_actions",
        ["target_type", "target_id"],
        unique=False,
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("reporter_id", sa.Text(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "ad",
                "crew",
                "report",
                "message",
                "user",
                name="reporttargettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Text(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "offensive",
                "fraud",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open", "actioned", "dismissed", name="reportstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("is_notification_pending", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "target_type",
            "target_id",
            "reporter_id",
            name=op.f("uq_reports_target_type_target_id_reporter_id"),
        ),
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(
        op.f("ix_reports_status_created_at"), "reports", ["status", "created_at"], unique=False
    )
    op.create_table(
        "season_entries",
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("event_id", sa.Text(), nullable=False),
        sa.Column("added_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_season_entries_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_season_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "event_id", name=op.f("pk_season_entries")),
    )
    op.create_index(
        op.f("ix_season_entries_event_id"), "season_entries", ["event_id"], unique=False
    )
    op.create_table(
        "threads",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "subject_type",
            sa.Enum("ad", "crew", name="subjecttype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Text(), nullable=False),
        sa.Column("initiator_id", sa.Text(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["initiator_id"], ["users.id"], name=op.f("fk_threads_initiator_id")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_threads_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint(
            "subject_type",
            "subject_id",
            "initiator_id",
            name=op.f("uq_threads_subject_type_subject_id_initiator_id"),
        ),
    )
    op.create_index(op.f("ix_threads_initiator_id"), "threads", ["initiator_id"], unique=False)
    op.create_index(op.f("ix_threads_owner_id"), "threads", ["owner_id"], unique=False)
    op.create_table(
        "wind_alerts",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("spot_id", sa.Text(), nullable=False),
        sa.Column("min_kn", sa.Integer(), nullable=False),
        sa.Column("max_kn", sa.Integer(), nullable=True),
        sa.Column("directions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("active_days", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("from_hour", sa.Integer(), nullable=True),
        sa.Column("to_hour", sa.Integer(), nullable=True),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("last_fired_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["spot_id"], ["spots.id"], name=op.f("fk_wind_alerts_spot_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_wind_alerts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_wind_alerts")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_wind_alerts_user_id_idempotency_key")
        ),
    )
    op.create_index(op.f("ix_wind_alerts_spot_id"), "wind_alerts", ["spot_id"], unique=False)
    op.create_table(
        "ad_photos",
        sa.Column("ad_id", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("media_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["ad_id"], ["ads.id"], name=op.f("fk_ad_photos_ad_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media_files.id"], name=op.f("fk_ad_photos_media_id")
        ),
        sa.PrimaryKeyConstraint("ad_id", "position", name=op.f("pk_ad_photos")),
    )
    op.create_index(op.f("ix_ad_photos_media_id"), "ad_photos", ["media_id"], unique=False)
    op.create_table(
        "articles",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("author_name", sa.Text(), nullable=True),
        sa.Column("body_md", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "regattas",
                "wind_sports",
                "diving_fishing",
                "cycling_outdoor",
                "clubs",
                "interviews_reports",
                name="articlecategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("cover_id", sa.Text(), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "to_tsvector('unaccented', translate(title || ' ' || coalesce(author_name, '') || ' ' || regexp_replace(body_md, '\\]\\([^)]*\\)', ' ', 'g'), '/.-_@:,<>&', '          '))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["cover_id"], ["media_files.id"], name=op.f("fk_articles_cover_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_articles")),
    )
    op.create_index(
        op.f("ix_articles_category_published_at_id"),
        "articles",
        ["category", "published_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_articles_published_at_id"), "articles", ["published_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_articles_search_vector"),
        "articles",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "condition_reports",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("spot_id", sa.Text(), nullable=False),
        sa.Column("speed_kn", sa.Integer(), nullable=False),
        sa.Column(
            "dir",
            sa.Enum(
                "N",
                "NNE",
                "NE",
                "ENE",
                "E",
                "ESE",
                "SE",
                "SSE",
                "S",
                "SSW",
                "SW",
                "WSW",
                "W",
                "WNW",
                "NW",
                "NNW",
                name="compasspoint",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "sea_state",
            sa.Enum("flat", "choppy", "waves", name="seastate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Text(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "moderation_reason",
            sa.Enum(
                "expired", "reported", "removed", name="hiddenreason", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["media_files.id"], name=op.f("fk_condition_reports_photo_id")
        ),
        sa.ForeignKeyConstraint(
            ["spot_id"], ["spots.id"], name=op.f("fk_condition_reports_spot_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_condition_reports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_condition_reports")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_condition_reports_user_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_condition_reports_photo_id"), "condition_reports", ["photo_id"], unique=False
    )
    op.create_index(
        op.f("ix_condition_reports_spot_id_created_at_id"),
        "condition_reports",
        ["spot_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "editions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("pdf_id", sa.Text(), nullable=False),
        sa.Column("cover_id", sa.Text(), nullable=False),
        sa.Column("issue_date", sa.Date(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["cover_id"], ["media_files.id"], name=op.f("fk_editions_cover_id")
        ),
        sa.ForeignKeyConstraint(["pdf_id"], ["media_files.id"], name=op.f("fk_editions_pdf_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_editions")),
    )
    op.create_index(
        op.f("ix_editions_issue_date_id"), "editions", ["issue_date", "id"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("thread_id", sa.Text(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "moderation_reason",
            sa.Enum(
                "expired", "reported", "removed", name="hiddenreason", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("thread_id", "sequence", name=op.f("uq_messages_thread_id_sequence")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_messages_user_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_messages_user_id_created_at"), "messages", ["user_id", "created_at"], unique=False
    )
    op.create_table(
        "thread_memberships",
        sa.Column("thread_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("peer_id", sa.Text(), nullable=False),
        sa.Column("last_received_sequence", sa.Integer(), nullable=False),
        sa.Column("last_read_sequence", sa.Integer(), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["peer_id"], ["users.id"], name=op.f("fk_thread_memberships_peer_id")
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["threads.id"],
            name=op.f("fk_thread_memberships_thread_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_thread_memberships_user_id")
        ),
        sa.PrimaryKeyConstraint("thread_id", "user_id", name=op.f("pk_thread_memberships")),
    )
    op.create_index(
        op.f("ix_thread_memberships_peer_id"), "thread_memberships", ["peer_id"], unique=False
    )
    op.create_index(
        "ix_thread_memberships_unread",
        "thread_memberships",
        ["user_id"],
        unique=False,
        postgresql_where="last_received_sequence > last_read_sequence",
    )
    op.create_index(
        op.f("ix_thread_memberships_user_id_last_activity_at_thread_id"),
        "thread_memberships",
        ["user_id", "last_activity_at", "thread_id"],
        unique=False,
    )
    op.create_table(
        "videos",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("file_id", sa.Text(), nullable=False),
        sa.Column("thumbnail_id", sa.Text(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["file_id"], ["media_files.id"], name=op.f("fk_videos_file_id")),
        sa.ForeignKeyConstraint(
            ["thumbnail_id"], ["media_files.id"], name=op.f("fk_videos_thumbnail_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_videos")),
    )
    op.create_index(
        op.f("ix_videos_published_at_id"), "videos", ["published_at", "id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_videos_published_at_id"), table_name="videos")
    op.drop_table("videos")
    op.drop_index(
        op.f("ix_thread_memberships_user_id_last_activity_at_thread_id"),
        table_name="thread_memberships",
    )
    op.drop_index(
        "ix_thread_memberships_unread",
        table_name="thread_memberships",
        postgresql_where="last_received_sequence > last_read_sequence",
    )
    op.drop_index(op.f("ix_thread_memberships_peer_id"), table_name="thread_memberships")
    op.drop_table("thread_memberships")
    op.drop_index(op.f("ix_messages_user_id_created_at"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_editions_issue_date_id"), table_name="editions")
    op.drop_table("editions")
    op.drop_index(
        op.f("ix_condition_reports_spot_id_created_at_id"), table_name="condition_reports"
    )
    op.drop_index(op.f("ix_condition_reports_photo_id"), table_name="condition_reports")
    op.drop_table("condition_reports")
    op.drop_index(op.f("ix_articles_search_vector"), table_name="articles", postgresql_using="gin")
    op.drop_index(op.f("ix_articles_published_at_id"), table_name="articles")
    op.drop_index(op.f("ix_articles_category_published_at_id"), table_name="articles")
    op.drop_table("articles")
    op.drop_index(op.f("ix_ad_photos_media_id"), table_name="ad_photos")
    op.drop_table("ad_photos")
    op.drop_index(op.f("ix_wind_alerts_spot_id"), table_name="wind_alerts")
    op.drop_table("wind_alerts")
    op.drop_index(op.f("ix_threads_owner_id"), table_name="threads")
    op.drop_index(op.f("ix_threads_initiator_id"), table_name="threads")
    op.drop_table("threads")
    op.drop_index(op.f("ix_season_entries_event_id"), table_name="season_entries")
    op.drop_table("season_entries")
    op.drop_index(op.f("ix_reports_status_created_at"), table_name="reports")
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(
        op.f("ix_moderation_actions_target_type_target_id"), table_name="moderation_actions"
    )
    op.drop_index(op.f("ix_moderation_actions_moderator_id"), table_name="moderation_actions")
    op.drop_table("moderation_actions")
    op.drop_index(op.f("ix_media_files_user_id"), table_name="media_files")
    op.drop_table("media_files")
    op.drop_index(op.f("ix_favourites_item_id"), table_name="favourites")
    op.drop_table("favourites")
    op.drop_index(op.f("ix_crew_posts_user_id_created_at_id"), table_name="crew_posts")
    op.drop_index(op.f("ix_crew_posts_owner_status_type_created_at_id"), table_name="crew_posts")
    op.drop_index(op.f("ix_crew_posts_owner_status_created_at_id"), table_name="crew_posts")
    op.drop_table("crew_posts")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_alert_notifications_user_id_id"), table_name="alert_notifications")
    op.drop_index(
        op.f("ix_alert_notifications_id"),
        table_name="alert_notifications",
        postgresql_where=sa.text("is_push_pending OR is_email_pending"),
    )
    op.drop_table("alert_notifications")
    op.drop_index(op.f("ix_ads_user_id_created_at_id"), table_name="ads")
    op.drop_index(
        op.f("ix_ads_search_vector"),
        table_name="ads",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(op.f("ix_ads_published_at_id"), table_name="ads")
    op.drop_index(op.f("ix_ads_category_published_at_id"), table_name="ads")
    op.drop_table("ads")
    op.drop_table("wind_readings")
    op.drop_table("warning_ports")
    op.drop_table("users")
    op.drop_table("tide_events")
    op.drop_index(op.f("ix_stations_spot_id"), table_name="stations")
    op.drop_table("stations")
    op.drop_table("forecast_points")
    op.drop_table("current_points")
    op.drop_index(op.f("ix_warnings_valid_to"), table_name="warnings")
    op.drop_table("warnings")
    op.drop_table("spots")
    op.drop_table("sign_in_codes")
    op.drop_table("job_runs")
    op.drop_index(op.f("ix_import_logs_warnings_issued_at"), table_name="import_logs")
    op.drop_index(op.f("ix_import_logs_created_at"), table_name="import_logs")
    op.drop_index(op.f("ix_import_logs_content_hash"), table_name="import_logs")
    op.drop_table("import_logs")
    op.drop_index(op.f("ix_events_start_date_id"), table_name="events")
    op.drop_table("events")
    op.drop_table("cap_message_states")
