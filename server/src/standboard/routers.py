from standboard.auth.router import router as auth_router
from standboard.clubs.router import router as clubs_router
from standboard.health import router as health_router
from standboard.stands.router import router as stands_router
from standboard.sync.router import router as sync_router
from standboard.tiles.router import router as tiles_router
from standboard.users.router import router as users_router

ROUTERS = [
    auth_router,
    clubs_router,
    health_router,
    stands_router,
    sync_router,
    tiles_router,
    users_router,
]
