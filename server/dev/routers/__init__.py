"""Routes under /dev, for the preview page and the end-to-end tests."""

from dev.routers import clock, emails, users

DEV_ROUTERS = [
    clock.router,
    emails.router,
    users.router,
]
