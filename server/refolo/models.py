"""Imports every model module, so that `Base.metadata` describes the whole schema."""

import refolo.accounts.models
import refolo.alerts.models
import refolo.conditions.models
import refolo.crew.models
import refolo.events.models
import refolo.ingestion.models
import refolo.magazine.models
import refolo.market.models
import refolo.media.models
import refolo.messaging.models
import refolo.moderation.models
import refolo.sea.models
import refolo.system.models
import refolo.wind.models  # noqa: F401
