from starlette.requests import Request


class StubServer:
    """An ASGI app that records each request and answers it with the ASGI app `response`."""

    def __init__(self, response):
        self.response = response
        self.requests = []

    async def __call__(self, scope, receive, send):
        self.requests.append(Request(scope))
        await self.response(scope, receive, send)


async def send_truncated_body(scope, receive, send):
    """Respond with 200 and fewer bytes than Content-Length. Returning closes the connection."""
    headers = [(b"content-length", b"100")]
    await send({"type": "http.response.start", "status": 200, "headers": headers})
    await send({"type": "http.response.body", "body": b"{", "more_body": True})


async def send_stalled_body(scope, receive, send):
    """Start a 200 response, then send nothing until the client disconnects."""
    await send_truncated_body(scope, receive, send)
    while (await receive())["type"] != "http.disconnect":
        pass
