from refolo.extensions import socketio


class SocketClient:
    """A Flask-SocketIO test client whose events get their own application context."""

    def __init__(self, app, auth):
        self.app = app
        with app.app_context():
            self.client = socketio.test_client(app, auth=auth)

    def emit(self, event, *arguments):
        """Return the acknowledgement, after the background delivery has run."""
        with self.app.app_context():
            acknowledgement = self.client.emit(event, *arguments, callback=True)
        socketio.sleep(0)
        return acknowledgement

    def send_message(self, thread, text="Hello", **fields):
        return self.emit("message:send", {"threadId": thread.id, "text": text, **fields})

    def get_payloads(self, event):
        return [packet["args"][0] for packet in self.client.queue if packet["name"] == event]

    def get_error_codes(self):
        return [error["code"] for error in self.get_payloads("message:error")]

    def is_connected(self):
        return self.client.is_connected()
