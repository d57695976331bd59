from standboard.errors import ServiceUnavailableError
from standboard.mail.sender import Email


class FakeEmailSender:
    def __init__(self) -> None:
        self.sent_emails: list[Email] = []
        self.is_available = True

    async def send(self, email: Email) -> None:
        if not self.is_available:
            raise ServiceUnavailableError("is_available=False", code="email_unavailable")
        self.sent_emails.append(email)
