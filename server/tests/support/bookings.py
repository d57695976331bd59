async def list_confirmed_bookings(actor):
    return [row for row in (await actor.pull_changes())["bookings"] if row["status"] == "confirmed"]
