import io

from PIL import Image


def create_image_bytes(size=(64, 48), image_format="JPEG", **save_options):
    output = io.BytesIO()
    Image.new("RGB", size, "saddlebrown").save(output, image_format, **save_options)
    return output.getvalue()


def upload_image(client, content=None, purpose="scan"):
    file = (io.BytesIO(create_image_bytes() if content is None else content), "photo.jpg")
    return client.post("/media", data={"file": file, "purpose": purpose})
