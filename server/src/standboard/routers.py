from standboard.apple.router import router as apple_router
from standboard.auth.router import router as auth_router
from standboard.clubs.router import router as clubs_router
from standboard.exports.router import router as exports_router
from standboard.health import router as health_router
from standboard.imports.router import router as imports_router
from standboard.invites.router import router as invites_router
from standboard.live.router import router as live_router
from standboard.members.router import router as members_router
from standboard.notifications.router import router as notifications_router
from standboard.photos.router import router as photos_router
from standboard.stands.router import router as stands_router
from standboard.sync.router import router as sync_router
from standboard.tiles.router import router as tiles_router
from standboard.unlock.router import router as unlock_router
from standboard.users.router import router as users_router
from standboard.weather.router import router as weather_router

# A request tries the routers in order, so the most frequent routes come first.
ROUTERS = [
    health_router,
    sync_router,
    apple_router,
    auth_router,
    clubs_router,
    exports_router,
    imports_router,
    invites_router,
    live_router,
    members_router,
    notifications_router,
    photos_router,
    stands_router,
    tiles_router,
    unlock_router,
    users_router,
    weather_router,
]
