"""Routes under /dev, for the preview page and the end-to-end tests."""

from dev.routers import clock, demo, emails, pushes, users, weather

DEV_ROUTERS = [
    clock.router,
    demo.router,
    emails.router,
    pushes.router,
    users.router,
    weather.router,
]
