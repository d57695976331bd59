class FakeAppleIdentityProvider:
    pass
