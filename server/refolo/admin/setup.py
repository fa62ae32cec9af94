"""Registers the back office on an application."""

from flask import Flask
from flask_admin.base import Admin

from refolo.admin import commands, layout, sign_in
from refolo.admin.sessions import SESSION_LIFETIME
from refolo.admin.views.articles import ArticleView
from refolo.admin.views.dashboard import DashboardView
from refolo.admin.views.editions import EditionView
from refolo.admin.views.events import EventView
from refolo.admin.views.imports import ImportView
from refolo.admin.views.members import MemberView
from refolo.admin.views.moderation import HistoryView, QueueView
from refolo.admin.views.spots import SpotView
from refolo.admin.views.stations import StationView
from refolo.admin.views.videos import VideoView
from refolo.admin.views.warnings import WarningView


def register_back_office(app: Flask) -> None:
    """Mount the back office at /admin/. A view is bound to one `app`, so none is shared."""
    app.config.update(
        PERMANENT_SESSION_LIFETIME=SESSION_LIFETIME,
        # A refresh would add the staff cookie to responses that shared caches store, such as media.
        SESSION_REFRESH_EACH_REQUEST=False,
    )
    dashboard = DashboardView(
        "Dashboard", endpoint="admin", url="/admin", menu_icon_value="dashboard"
    )
    Admin(app, name="Refolo", index_view=dashboard).add_views(
        ArticleView("Articles", "Magazine", "articles"),
        VideoView("Videos", "Magazine", "videos"),
        EditionView("Editions", "Magazine", "editions"),
        EventView("Events", "Magazine", "events"),
        SpotView("Spots and ports", "Wind and sea", "spots"),
        StationView("Station keys", "Wind and sea", "stations"),
        WarningView("Warnings", "Wind and sea", "warnings"),
        ImportView("Data files", "Wind and sea", "imports"),
        QueueView(
            "Reports", "Community", "admin_moderation", "moderation", menu_icon_value="moderation"
        ),
        HistoryView("History", "Community", "history"),
        MemberView("Members", "Community", "members"),
    )
    app.register_blueprint(layout.blueprint)
    app.register_blueprint(sign_in.blueprint)
    app.cli.add_command(commands.grant_staff)
    app.cli.add_command(commands.revoke_staff)
