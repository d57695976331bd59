"""Routes under /dev, for the preview page and the end-to-end tests."""

from dev.routers import clock, datasets, demo, emails, pushes, users, weather

DEV_ROUTERS = [
    clock.router,
    datasets.router,
    demo.router,
    emails.router,
    pushes.router,
    users.router,
    weather.router,
]
