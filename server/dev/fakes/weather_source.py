class FakeWeatherSource:
    pass
