import json
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

# Longitude, then latitude.
SQUARE = [(-79.0, 38.0), (-78.99, 38.0), (-78.99, 38.01), (-79.0, 38.01)]
CLOSED_SQUARE = [*SQUARE, SQUARE[0]]
KML_POINT = "<Point><coordinates>-78.938,37.998,0</coordinates></Point>"


def build_gpx(body):
    return f'<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">{body}</gpx>'.encode()


def build_kml(body, namespace="http://www.opengis.net/kml/2.2"):
    return f'<kml xmlns="{namespace}"><Document>{body}</Document></kml>'.encode()


def build_feature(geometry_type="Point", coordinates=(-78.938, 37.998), **properties):
    geometry = {"type": geometry_type, "coordinates": coordinates}
    return {"type": "Feature", "geometry": geometry, "properties": properties}


def build_geojson(*features):
    return json.dumps({"type": "FeatureCollection", "features": features}).encode()


def build_zip(content_by_path, compression=ZIP_DEFLATED):
    output = BytesIO()
    with ZipFile(output, "w", compression) as archive:
        for path, content in content_by_path.items():
            archive.writestr(path, content)
    return output.getvalue()


def list_names(items):
    return [item.name for item in items]


def list_omissions(preview):
    return [(omission.kind, omission.name) for omission in preview.omissions]


def list_positions(points):
    return [(point.lng, point.lat) for point in points]


async def post_import_file(actor, content, file_name="map.gpx"):
    files = {"file": (file_name, content, "application/octet-stream")}
    return await actor.post(f"{actor.club_path}/imports/preview", files=files)
