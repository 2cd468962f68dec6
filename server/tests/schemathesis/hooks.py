"""Makes generated requests satisfy the rules that OpenAPI cannot express, so they reach the SQL."""

import json
import uuid
from pathlib import Path

import schemathesis

SERVER_DIRECTORY = Path(__file__).parents[2]
SCHEMAS = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())["components"]["schemas"]
CHECKLIST = json.loads((SERVER_DIRECTORY / "rules/inspection-items.json").read_bytes())
SCHEMA_NAMES_BY_RECORD_TYPE = {
    record_type: record_type.title().replace("_", "") for record_type in SCHEMAS["RecordType"]["enum"]
}


def build_record_id(record_type, data):
    if record_type == "inspection":
        return f"{data['vehicleId']}_{data['date']}"
    if record_type == "roll_call":
        return f"{data['vehicleId']}_{data['date']}_{data['phase']}"
    return str(uuid.uuid4())


def match_path_to_data(case, data):
    for record_type, schema_name in SCHEMA_NAMES_BY_RECORD_TYPE.items():
        if all(field in data for field in SCHEMAS[schema_name]["required"]):
            case.path_parameters = {"type": record_type, "id": build_record_id(record_type, data)}
            if record_type == "inspection" and data["items"] == []:
                data["items"] = [{"code": item["code"], "result": "ok"} for item in CHECKLIST]


@schemathesis.hook
def before_call(context, case, kwargs):
    if not isinstance(case.body, dict):
        return
    # The coverage phase fills a nullable UUID with "", which would hide every case in `data`.
    if case.body.get("baseMutationId") == "":
        case.body["baseMutationId"] = None
    if isinstance(case.body.get("data"), dict):
        match_path_to_data(case, case.body["data"])
    if isinstance(case.body.get("email"), str) and "@" not in case.body["email"]:
        case.body["email"] += "driver@example.com"
