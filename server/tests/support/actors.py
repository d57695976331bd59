from uuid import uuid4

import httpx

from tests.support.polling import TIMEOUT_SECONDS


class Actor(httpx.AsyncClient):
    """An HTTP client that is signed in as one user. Its sync methods target `club_id`."""

    def __init__(self, app, credentials, base_url="http://localhost"):
        super().__init__(
            transport=httpx.ASGITransport(app) if app else None,
            base_url=base_url,
            headers={"Authorization": f"Bearer {credentials.token}"},
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
        )
        self._credentials = credentials
        self.token = credentials.token
        self.user_id = str(credentials.user.id)
        self.email = credentials.user.email
        self.club_id = None

    @property
    def club_path(self):
        return f"/clubs/{self.club_id}"

    def connect_to_port(self, port):
        """Return a client of the same user and club for the server on a loopback port."""
        actor = Actor(None, self._credentials, f"http://127.0.0.1:{port}")
        actor.club_id = self.club_id
        return actor

    async def create_club(self, name, timezone="America/New_York"):
        response = await self.post("/clubs", json={"name": name, "timezone": timezone})
        self.club_id = response.raise_for_status().json()["id"]

    async def post_operations(self, operations):
        return await self.post("/sync", json={"clubId": self.club_id, "operations": operations})

    async def send_operation(self, operation_type, payload):
        """Send one operation and return its result."""
        response = await self.post_operations([build_operation(operation_type, payload)])
        return response.raise_for_status().json()["results"][0]

    async def apply_operation(self, operation_type, payload):
        """Send one operation that must be applied, and return its payload."""
        result = await self.send_operation(operation_type, payload)
        assert result["status"] == "applied", result
        return payload

    async def pull_changes(self, **cursors):
        response = await self.get("/changes", params={"clubId": self.club_id, **cursors})
        return response.raise_for_status().json()


def create_anonymous_client(app):
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://localhost")


def generate_id():
    return str(uuid4())


def build_operation(operation_type, payload):
    return {"id": generate_id(), "type": operation_type, "payload": payload}
