import pytest


@pytest.fixture
def run_during_fetch(adapters, monkeypatch):
    """Return a decorator whose coroutine function runs at the start of every forecast fetch."""
    fetch_forecast = adapters.weather_source.fetch_forecast

    def register_callback(callback):
        async def call_then_fetch(*arguments):
            await callback()
            return await fetch_forecast(*arguments)

        monkeypatch.setattr(adapters.weather_source, "fetch_forecast", call_then_fetch)

    return register_callback
