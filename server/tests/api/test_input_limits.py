BOUNDED_STRING_KEYWORDS = {"maxLength", "enum", "const", "format", "contentMediaType"}


def find_unbounded_inputs(node, schemas, location):
    """Yield the location of each string, array and integer under `node` that states no upper limit."""
    if isinstance(node, list):
        for item in node:
            yield from find_unbounded_inputs(item, schemas, location)
    # The HTTP server limits the length of a path.
    elif isinstance(node, dict) and node.get("in") != "path":
        if "$ref" in node:
            location = node["$ref"].rsplit("/", 1)[1]
            node = schemas[location]
        if is_unbounded(node):
            yield f"{location} {node.get('title', '')}"
        for key, child in node.items():
            yield from find_unbounded_inputs(child, schemas, f"{location}.{key}")


def is_unbounded(schema):
    match schema.get("type"):
        case "string":
            return BOUNDED_STRING_KEYWORDS.isdisjoint(schema)
        case "array":
            return "maxItems" not in schema
        case "integer":
            return "maximum" not in schema
    return False


def test_every_input_states_its_limit(app):
    document = app.openapi()
    inputs = {
        operation["operationId"]: [operation.get("parameters"), operation.get("requestBody")]
        for operations in document["paths"].values()
        for operation in operations.values()
    }

    assert set(find_unbounded_inputs(inputs, document["components"]["schemas"], "paths")) == set()
