class FakeReceiptVerifier:
    pass
