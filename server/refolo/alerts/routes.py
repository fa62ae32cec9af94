from typing import Any

from refolo.accounts.authentication import get_current_user, require_member, require_user
from refolo.alerts import service
from refolo.alerts.models import AlertNotification, WindAlert
from refolo.alerts.push_tokens import assign_push_token
from refolo.alerts.schemas import (
    AlertNotificationPageSchema,
    PushTokenInputSchema,
    WindAlertInputSchema,
    WindAlertPageSchema,
    WindAlertSchema,
    WindAlertUpdateInputSchema,
)
from refolo.api.blueprint import ApiBlueprint
from refolo.api.pagination import Page, PageQuerySchema
from refolo.extensions import db

alerts_blueprint = ApiBlueprint("alerts", __name__)
notifications_blueprint = ApiBlueprint("alertNotifications", __name__)
push_blueprint = ApiBlueprint("push", __name__)
BLUEPRINTS = [alerts_blueprint, notifications_blueprint, push_blueprint]


@alerts_blueprint.get("/me/alerts")
@require_user
@alerts_blueprint.response(200, WindAlertPageSchema)
def list_alerts() -> Page[WindAlert]:
    """List all of the caller's alerts, oldest first."""
    return Page(service.list_alerts(get_current_user()))


@alerts_blueprint.post("/me/alerts")
@require_member
@alerts_blueprint.arguments(WindAlertInputSchema)
@alerts_blueprint.response(201, WindAlertSchema)
def create_alert(values: dict[str, Any]) -> WindAlert:
    """Create an alert. By default it matches any direction, on every day and at any hour."""
    idempotency_key = values.pop("idempotency_key")
    alert = service.create_alert(get_current_user(), values, idempotency_key)
    db.session.commit()
    return alert


@alerts_blueprint.patch("/me/alerts/<alert_id>")
@require_member
@alerts_blueprint.arguments(WindAlertUpdateInputSchema)
@alerts_blueprint.response(200, WindAlertSchema)
def update_alert(values: dict[str, Any], alert_id: str) -> WindAlert:
    """Change the given fields of an alert."""
    alert = service.update_alert(get_current_user(), alert_id, values)
    db.session.commit()
    return alert


@alerts_blueprint.delete("/me/alerts/<alert_id>")
@require_member
@alerts_blueprint.response(204)
def delete_alert(alert_id: str) -> None:
    """Delete an alert. Its past notifications stay in the history."""
    service.delete_alert(get_current_user(), alert_id)
    db.session.commit()


@notifications_blueprint.get("/me/alert-notifications")
@require_user
@notifications_blueprint.arguments(PageQuerySchema, location="query")
@notifications_blueprint.response(200, AlertNotificationPageSchema)
def list_alert_notifications(query: dict[str, Any]) -> Page[AlertNotification]:
    """List the readings that fired the caller's alerts in the last 30 days, newest first."""
    return service.list_notifications(get_current_user(), **query)


@push_blueprint.put("/me/push-token")
@require_user
@push_blueprint.arguments(PushTokenInputSchema)
@push_blueprint.response(204)
def set_push_token(values: dict[str, str]) -> None:
    """Send the caller's push notifications, and nobody else's, to the phone with this token."""
    assign_push_token(get_current_user(), values["token"])
    db.session.commit()
