import asyncio

TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


async def wait_until(get_result):
    """Call the function or coroutine function until its result is truthy, and return that."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = get_result()
            if asyncio.iscoroutine(result):
                result = await result
            if result:
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
