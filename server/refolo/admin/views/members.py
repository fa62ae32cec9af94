"""Members: search, suspension and reinstatement."""

from collections.abc import Sequence
from typing import Any, ClassVar

from flask import flash, redirect, request
from flask.typing import ResponseReturnValue
from flask_admin.base import expose
from sqlalchemy import ColumnElement, and_

from refolo.accounts.models import User, UserStatus
from refolo.admin.formatting import format_member_name
from refolo.admin.moderation_items import load_items
from refolo.admin.queries import count_rows
from refolo.admin.sessions import get_current_staff
from refolo.admin.views.base import ListView
from refolo.admin.views.moderation import list_actions
from refolo.conditions.models import ConditionReport
from refolo.crew.models import CrewPost
from refolo.extensions import db
from refolo.market.models import Ad
from refolo.moderation.models import ReportTargetType
from refolo.moderation.service import reinstate_member, suspend_member
from refolo.moderation.visibility import build_visibility_filter

POST_MODEL_BY_LABEL: dict[str, Any] = {
    "Market ads": Ad,
    "Crew posts": CrewPost,
    "Condition reports": ConditionReport,
}


class MemberView(ListView[User]):
    model_class = User
    column_searchable_list = ("display_name", "email")
    chip_labels: ClassVar = {"all": "All", "suspended": "Suspended", "staff": "Staff"}

    def build_chip_filters(self) -> dict[str, ColumnElement[bool]]:
        return {"suspended": User.status == UserStatus.SUSPENDED, "staff": User.is_staff.is_(True)}

    def build_filter(self) -> ColumnElement[bool]:
        return and_(User.status != UserStatus.DELETED, super().build_filter())

    def build_ordering(self) -> Sequence[Any]:
        return [User.created_at.desc(), User.id]

    @expose("/details/")
    def details_view(self) -> Any:
        member = self.get_requested_item()
        [item] = load_items([(ReportTargetType.USER, member.id)])
        return self.render(
            "back_office/members/details.html",
            member=member,
            reports=item.reports,
            actions=list_actions(ReportTargetType.USER, member.id),
            post_count_by_label={
                label: count_rows(
                    model, model.user_id == member.id, build_visibility_filter(model, None)
                )
                for label, model in POST_MODEL_BY_LABEL.items()
            },
        )

    @expose("/suspend/", methods=("GET", "POST"))
    def suspend_view(self) -> ResponseReturnValue:
        member = self.get_requested_item()
        name = format_member_name(member)
        if request.method != "POST":
            return self.render(
                "back_office/confirm.html",
                question=f"Suspend {name}?",
                consequences=[
                    "They are signed out everywhere and can’t sign in again.",
                    "Their ads, crew posts, condition reports and messages are hidden.",
                    "Nothing is deleted, and you can reinstate them at any time.",
                ],
                action_label="Suspend member",
                cancel_url=self.get_return_url(),
            )
        suspend_member(member, get_current_staff())
        db.session.commit()
        flash(f"{name} was suspended.")
        return redirect(self.get_return_url())

    @expose("/reinstate/", methods=("POST",))
    def reinstate_view(self) -> ResponseReturnValue:
        member = self.get_requested_item()
        reinstate_member(member, get_current_staff())
        db.session.commit()
        flash(f"{format_member_name(member)} was reinstated and can sign in again.")
        return redirect(self.get_return_url())
