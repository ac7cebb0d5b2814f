from pathlib import Path

import yaml

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.yaml"
OPENAPI_DOCUMENT = yaml.safe_load(OPENAPI_PATH.read_text())
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
