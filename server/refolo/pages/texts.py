"""The text of the contact and deletion pages. Terms and privacy have a template per language."""

from refolo.accounts.models import Language

TEXTS_BY_LANGUAGE = {
    Language.ENGLISH: {
        "contact_title": "Contact",
        "contact_introduction": (
            "A story to tell, a station that has gone quiet, a post that shouldn’t be there, or a "
            "question about your account or your data: write to the editorial team."
        ),
        "publisher": "Publisher",
        "write_to_us": "Write to us",
        "emergency_title": "In an emergency at sea",
        "emergency_text": "Don’t write to us. Call 112, or the coast guard on VHF channel 16.",
        "deletion_title": "Delete your Refolo account",
        "deletion_introduction": (
            "You can do this here or in the app, under My Space › Account. It can’t be undone."
        ),
        "email_label": "The e-mail address of your account",
        "send_code": "Send code",
        "code_sent": "We sent a 6-digit code to this address. It’s valid for 10 minutes.",
        "code_label": "6-digit code",
        "delete": "Delete my account",
        "restart": "Start again",
        "erased_title": "What is deleted",
        "erased_text": (
            "Your name, e-mail address, ads, crew posts, photos, condition reports, wind alerts, "
            "favourites and saved events. They disappear at once, and are erased from our servers "
            "within 30 days."
        ),
        "retained_title": "What remains",
        "retained_text": (
            "Messages you sent stay with the people who received them, without your name."
        ),
        "done_title": "Your account has been deleted",
        "done_text": "You can start a new one with the same address at any time. Fair winds!",
        "no_account_title": "There is nothing to delete",
        "no_account_text": "No Refolo account uses this address. You may have used another one.",
    },
    Language.ITALIAN: {
        "contact_title": "Contatti",
        "contact_introduction": (
            "Una storia da raccontare, una stazione che non trasmette, un contenuto fuori posto o "
            "una domanda sul tuo account e sui tuoi dati: scrivi alla redazione."
        ),
        "publisher": "Editore",
        "write_to_us": "Scrivici",
        "emergency_title": "In caso di emergenza in mare",
        "emergency_text": "Non scriverci. Chiama il 112 o la guardia costiera sul canale VHF 16.",
        "deletion_title": "Elimina il tuo account Refolo",
        "deletion_introduction": (
            "Puoi farlo qui o nell’app, da Per me › Account. L’operazione non è reversibile."
        ),
        "email_label": "L’indirizzo e-mail del tuo account",
        "send_code": "Invia il codice",
        "code_sent": "Abbiamo inviato un codice di 6 cifre a questo indirizzo. Vale 10 minuti.",
        "code_label": "Codice di 6 cifre",
        "delete": "Elimina il mio account",
        "restart": "Ricomincia",
        "erased_title": "Cosa viene eliminato",
        "erased_text": (
            "Nome, indirizzo e-mail, annunci, post per l’equipaggio, foto, aggiornamenti sulle "
            "condizioni, avvisi vento, preferiti ed eventi salvati. Spariscono subito e vengono "
            "cancellati dai nostri server entro 30 giorni."
        ),
        "retained_title": "Cosa rimane",
        "retained_text": (
            "I messaggi che hai inviato restano a chi li ha ricevuti, senza il tuo nome."
        ),
        "done_title": "Il tuo account è stato eliminato",
        "done_text": "Puoi crearne uno nuovo con lo stesso indirizzo quando vuoi. Buon vento!",
        "no_account_title": "Non c’è nulla da eliminare",
        "no_account_text": "Nessun account Refolo usa questo indirizzo. Forse ne usavi un altro.",
    },
}

# Keyed by `ServiceError.code`. Placeholders name the keys of `ServiceError.details`.
ERROR_TEXTS_BY_LANGUAGE = {
    Language.ENGLISH: {
        "invalid_email": "Enter an address like name@example.com.",
        "address_rejected": "We can’t deliver to this address. Check it for typos.",
        "mail_unavailable": "We can’t send e-mail right now. Please try again in a moment.",
        "too_many_codes": "Too many codes for this address. Try again in {retryAfterMinutes} min.",
        "rate_limited": "Too many requests from your network. Please try again later.",
        "invalid_code": "That code isn’t right. Attempts left: {attemptsLeft}.",
        "code_expired": "That code has expired. Start again to get a new one.",
        "too_many_attempts": "Too many wrong attempts. Start again to get a new code.",
        "form_expired": "This page had expired. Check that cookies are allowed and try again.",
    },
    Language.ITALIAN: {
        "invalid_email": "Inserisci un indirizzo come nome@esempio.it.",
        "address_rejected": "Non riusciamo a scrivere a questo indirizzo. Controllalo.",
        "mail_unavailable": "Al momento non riusciamo a inviare e-mail. Riprova tra poco.",
        "too_many_codes": "Troppi codici richiesti. Riprova tra {retryAfterMinutes} min.",
        "rate_limited": "Troppe richieste dalla tua rete. Riprova più tardi.",
        "invalid_code": "Il codice non è corretto. Tentativi rimasti: {attemptsLeft}.",
        "code_expired": "Il codice è scaduto. Ricomincia per riceverne uno nuovo.",
        "too_many_attempts": "Troppi tentativi errati. Ricomincia per ricevere un nuovo codice.",
        "form_expired": "La pagina era scaduta. Controlla che i cookie siano attivi e riprova.",
    },
}
