"""The text of the share pages, by language."""

ENGLISH_LABELS = {
    "open_in_app": "Open in the app",
    "app_hint": "{region}: live wind, tides and news.",
    "reading_time": "{minutes} min read",
    "spot_overline": "Live wind",
    "spot_description": "Live wind, the 3-day forecast and reports from the water at {name}.",
    "reading": "{speed} kn at {time}",
    "event_overline": "Event",
    "ad_overline": "Market",
    "free": "Free",
    "sold": "Sold",
    "new": "New",
    "used": "Used",
    "regattas": "Regattas",
    "wind_sports": "Wind sports",
    "diving_fishing": "Diving & fishing",
    "cycling_outdoor": "Cycling & outdoor",
    "clubs": "Clubs",
    "interviews_reports": "Interviews & reports",
    "not_found_title": "No longer available",
    "not_found_description": "It may have been removed, or it has expired.",
}

ITALIAN_LABELS = {
    "open_in_app": "Apri nell'app",
    "app_hint": "{region}: vento in diretta, maree e notizie.",
    "reading_time": "{minutes} min di lettura",
    "spot_overline": "Vento in diretta",
    "spot_description": "{name}: vento in diretta, previsioni a 3 giorni e segnalazioni dal mare.",
    "reading": "{speed} kn alle {time}",
    "event_overline": "Evento",
    "ad_overline": "Mercatino",
    "free": "Gratis",
    "sold": "Venduto",
    "new": "Nuovo",
    "used": "Usato",
    "regattas": "Regate",
    "wind_sports": "Sport del vento",
    "diving_fishing": "Subacquea e pesca",
    "cycling_outdoor": "Bici e outdoor",
    "clubs": "Circoli",
    "interviews_reports": "Interviste e reportage",
    "not_found_title": "Non più disponibile",
    "not_found_description": "Potrebbe essere stato rimosso o essere scaduto.",
}

LABELS_BY_LANGUAGE = {"en": ENGLISH_LABELS, "it": ITALIAN_LABELS}
