"""The first page: what needs attention, and the magazine in numbers."""

from flask import redirect, url_for
from flask.typing import ResponseReturnValue
from flask_admin.base import expose

from refolo.accounts.models import User, UserStatus
from refolo.admin.attention import CHECKS
from refolo.admin.queries import count_rows
from refolo.admin.sessions import end_staff_session
from refolo.admin.views.base import StaffView
from refolo.clock import get_current_time, get_region_date
from refolo.events.models import Event
from refolo.extensions import db
from refolo.magazine.models import Article


class DashboardView(StaffView):
    @expose("/")
    def index_view(self) -> ResponseReturnValue:
        results = [(check, check.list_problems()) for check in CHECKS]
        return self.render(
            "back_office/dashboard.html",
            failures=[(check, problems) for check, problems in results if problems],
            passed_checks=[check for check, problems in results if not problems],
            today=get_region_date(),
            draft_count=count_rows(Article, Article.published_at.is_(None)),
            scheduled_count=count_rows(Article, Article.published_at > get_current_time()),
            event_count=count_rows(Event, Event.end_date >= get_region_date()),
            member_count=count_rows(User, User.status == UserStatus.ACTIVE),
        )

    @expose("/sign-out/", methods=("POST",))
    def sign_out_view(self) -> ResponseReturnValue:
        end_staff_session()
        db.session.commit()
        return redirect(url_for("admin_sign_in.enter_email"))
