from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import urlsplit

import aiosmtplib

from standboard.errors import ServiceUnavailableError
from standboard.settings import Settings

SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    body: str


class EmailSender(Protocol):
    async def send(self, email: Email) -> None:
        """Send a plain-text message, or raise `ServiceUnavailableError`."""


class SmtpEmailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send(self, email: Email) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                self._build_message(email),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise ServiceUnavailableError(
                f"SMTP delivery failed with {type(error).__name__}", code="email_unavailable"
            ) from error

    def _build_message(self, email: Email) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.smtp_from
        message["To"] = email.recipient
        # "=?" starts an RFC 2047 encoded word, which could decode to a line break.
        message["Subject"] = email.subject.replace("=?", "= ?")
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=urlsplit(self._settings.public_url).hostname)
        message.set_content(email.body)
        return message
