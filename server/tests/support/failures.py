from pkgutil import resolve_name


def fail_first_call(monkeypatch, function_path):
    """Make the coroutine function at `function_path` raise once, then behave normally."""
    function = resolve_name(function_path)
    errors = [RuntimeError("injected failure")]

    async def raise_or_delegate(*arguments):
        if errors:
            raise errors.pop()
        return await function(*arguments)

    monkeypatch.setattr(function_path, raise_or_delegate)
