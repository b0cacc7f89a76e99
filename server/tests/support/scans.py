from tests.support.images import upload_image


def upload_photos(client, photo_count=1):
    return [upload_image(client).json["url"] for _ in range(photo_count)]


def create_scan(client, photo_count=1):
    """Scan with the fixed analyzer: 3A (0.82), fine (0.44), low damage (0.67)."""
    return client.post("/scans", json={"photoUrls": upload_photos(client, photo_count)})


def record_test(client, test_type, value):
    return client.post("/hair-tests", json={"type": test_type, "value": value})


def get_profile_version(client):
    return client.get("/profile").json["version"]
