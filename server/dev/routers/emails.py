from fastapi import APIRouter

from dev.adapters import Fakes
from standboard.mail.sender import Email

router = APIRouter()


@router.get("/emails")
async def list_emails(fakes: Fakes) -> list[Email]:
    return fakes.email_sender.sent_emails
