import json

from dev.export_openapi import OPENAPI_PATH

OPENAPI = json.loads(OPENAPI_PATH.read_text())
ROUTES = {
    f"{method.upper()} {path}" for path, methods in OPENAPI["paths"].items() for method in methods
}
OPERATIONS_SCHEMA = OPENAPI["components"]["schemas"]["SyncRequest"]["properties"]["operations"]
OPERATION_TYPES = set(OPERATIONS_SCHEMA["items"]["discriminator"]["mapping"])
