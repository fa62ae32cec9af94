from typing import Any

from refolo.accounts.authentication import (
    get_current_user,
    get_current_user_id,
    get_optional_user,
    require_member,
    require_user,
)
from refolo.api.blueprint import ApiBlueprint
from refolo.api.pagination import Page, PageQuerySchema
from refolo.conditions import service
from refolo.conditions.models import ConditionReport
from refolo.conditions.schemas import (
    ConditionReportInputSchema,
    ConditionReportPageSchema,
    ConditionReportSchema,
    ReportCooldownSchema,
)
from refolo.extensions import db, limiter
from refolo.wind.service import get_spot

blueprint = ApiBlueprint("conditions", __name__)
BLUEPRINTS = [blueprint]


@blueprint.get("/spots/<spot_id>/reports")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, ConditionReportPageSchema)
def list_condition_reports(query: dict[str, Any], spot_id: str) -> Page[ConditionReport]:
    """List the reports of the last 24 hours that the caller may see, newest first."""
    return service.list_reports(get_spot(spot_id), get_optional_user(), **query)


@blueprint.post("/spots/<spot_id>/reports")
@require_member
@limiter.limit("60 per hour", key_func=get_current_user_id)
@blueprint.arguments(ConditionReportInputSchema)
@blueprint.response(201, ConditionReportSchema)
def create_condition_report(values: dict[str, Any], spot_id: str) -> ConditionReport:
    """Submit a report. A second one within 30 minutes answers 429 with the remaining time."""
    report = service.create_report(get_spot(spot_id), get_current_user(), **values)
    db.session.commit()
    return report


@blueprint.get("/spots/<spot_id>/report-cooldown")
@require_user
@blueprint.response(200, ReportCooldownSchema)
def get_report_cooldown(spot_id: str) -> dict[str, int]:
    """Return the time until the caller may report on the spot again."""
    spot = get_spot(spot_id)
    return {"remaining_seconds": service.get_cooldown_seconds(spot, get_current_user())}


@blueprint.delete("/condition-reports/<report_id>")
@require_member
@blueprint.response(204)
def delete_condition_report(report_id: str) -> None:
    """Delete an own report. It still counts towards the 30-minute limit."""
    service.delete_report(get_current_user(), report_id)
    db.session.commit()
