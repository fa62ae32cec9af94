class RecordingPushSender:
    """Records `(token, payload)` pairs, or raises `error` when it is set."""

    def __init__(self):
        self.sent = []
        self.error = None

    def send(self, token, payload):
        if self.error:
            raise self.error
        self.sent.append((token, payload))


class RecordingMailer:
    """Records Flask-Mail messages, or raises `error` when it is set."""

    def __init__(self):
        self.sent = []
        self.error = None

    def send(self, message):
        if self.error:
            raise self.error
        self.sent.append(message)
