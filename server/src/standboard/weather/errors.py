from standboard.errors import ServiceUnavailableError


class WeatherUnavailableError(ServiceUnavailableError):
    default_code = "weather_unavailable"
