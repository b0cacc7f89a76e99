import sqlalchemy as sa
import wtforms
from flask import abort, request
from flask_admin import expose
from sqlalchemy.orm import defer
from werkzeug.datastructures import FileStorage

from tresswise.admin.edit_view import EditView
from tresswise.admin.fields import (
    PriceField,
    TextField,
    WholeNumberField,
    clean_text,
    create_enum_field,
)
from tresswise.admin.formatting import format_time
from tresswise.admin.forms import RecordForm
from tresswise.admin.list_view import MAX_SEARCH_WORD_COUNT, Condition, Tab
from tresswise.audit.models import SubjectType
from tresswise.database import db
from tresswise.errors import ApiError
from tresswise.imports import cells
from tresswise.imports.product_files import MAX_SOURCE_CREDIT_LENGTH
from tresswise.ingredients.library import get_library
from tresswise.labels.parser import MAX_LABEL_LENGTH
from tresswise.matching.models import product_contributions
from tresswise.media.images import MAX_UPLOAD_BYTES, clean_image
from tresswise.media.models import MediaPurpose
from tresswise.media.operations import store_image
from tresswise.products.barcodes import convert_to_gtin
from tresswise.products.models import (
    MAX_BRAND_LENGTH,
    MAX_NAME_LENGTH,
    MAX_STOCK,
    Product,
    ProductCategory,
)
from tresswise.products.operations import save_products
from tresswise.products.search import build_word_condition, split_words

IS_PUBLIC = Product.owner_id.is_(None)
IS_FOR_SALE = IS_PUBLIC & Product.active & Product.price_minor.is_not(None)
PHOTO_REQUIREMENT = "A JPEG, PNG or WebP of up to 3 MB."


def build_product_search_condition(text: str) -> Condition:
    """Find a barcode, or words of the name and brand through the app's search index."""
    words = split_words(text)[:MAX_SEARCH_WORD_COUNT]
    if not words:
        return sa.false()
    condition = Product.id.in_(
        sa.select(product_contributions.c.product_id).where(*map(build_word_condition, words))
    )
    if text.isascii() and text.isdigit():
        return condition | (Product.gtin == convert_to_gtin(text))
    return condition


class ProductForm(RecordForm):
    sections = {
        "Product": ("name", "brand", "category", "barcode", "pack_size_ml", "source_credit"),
        "Label": ("label_text",),
        "In the shop": ("price_minor", "opening_stock", "active"),
        "Photo": ("photo", "should_remove_photo"),
    }

    name = TextField("Name", max_length=MAX_NAME_LENGTH, is_required=True)
    brand = TextField("Brand", max_length=MAX_BRAND_LENGTH, empty_value="")
    category = create_enum_field("Category", ProductCategory)
    barcode = TextField("Barcode", max_length=40)
    pack_size_ml = WholeNumberField(
        "Pack size (ml)", minimum=1, maximum=cells.MAX_PACK_SIZE_ML, is_required=False
    )
    source_credit = TextField(
        "Source credit",
        max_length=MAX_SOURCE_CREDIT_LENGTH,
        description="Shown in the app, where a licence asks for it.",
    )
    label_text = TextField(
        "Ingredient list",
        max_length=MAX_LABEL_LENGTH,
        is_required=True,
        rows=6,
        description="Paste it as it is printed on the pack.",
    )
    price_minor = PriceField("Price", description="Without one, it is matched but not sold.")
    opening_stock = WholeNumberField(
        "Opening stock", minimum=0, maximum=MAX_STOCK, is_required=False
    )
    active = wtforms.BooleanField("Show in the app", default=True)
    photo = wtforms.FileField(
        "Upload",
        description=f"{PHOTO_REQUIREMENT} Without one, the app draws the pack.",
        render_kw={"accept": "image/jpeg,image/png,image/webp", "data-max-bytes": MAX_UPLOAD_BYTES},
    )
    should_remove_photo = wtforms.BooleanField("Remove the current photo")

    def __init__(self, formdata: object = None, record: Product | None = None) -> None:
        super().__init__(formdata, record)
        self.photo_content = b""
        if record:
            del self.opening_stock
        if not (record and record.image_id):
            del self.should_remove_photo

    def validate_barcode(self, field: TextField) -> None:
        if not field.data:
            return
        try:
            field.data = cells.parse_barcode(field.data)
        except cells.CellError as error:
            raise wtforms.ValidationError(str(error)) from None
        owner = db.session.scalar(
            sa.select(Product).where(IS_PUBLIC, Product.gtin == convert_to_gtin(field.data))
        )
        if owner and owner is not self.record:
            raise wtforms.ValidationError(f"“{owner.name}” already has this barcode.")

    def validate_photo(self, field: wtforms.FileField) -> None:
        if not isinstance(field.data, FileStorage) or not field.data.filename:
            return
        self.photo_content = field.data.read(MAX_UPLOAD_BYTES + 1)
        try:
            clean_image(self.photo_content)
        except ApiError:
            raise wtforms.ValidationError(f"We can't use that file. {PHOTO_REQUIREMENT}") from None

    def write_record(self, record: Product) -> None:
        super().write_record(record)
        if self.record is None:
            record.stock = self.opening_stock.data or 0
        if self.photo_content:
            record.image = store_image(self.photo_content, MediaPurpose.PUBLIC, owner=None)
        elif self.should_remove_photo and self.should_remove_photo.data:
            record.image = None

    def take_snapshot(self) -> dict[str, str]:
        snapshot = super().take_snapshot()
        snapshot.pop("Upload")
        snapshot.pop("Remove the current photo", None)
        snapshot["Photo"] = ""
        if image := self.record.image:
            size = f"{image.width} × {image.height}, {image.byte_count / 1024:,.1f} kB"
            snapshot["Photo"] = f"{size}, uploaded {format_time(image.created_at)}"
        return snapshot


class ProductView(EditView):
    model_class = Product
    form = ProductForm
    subject_type = SubjectType.PRODUCT
    noun = "product"
    scope = IS_PUBLIC
    search_hint = "Name, brand or barcode"
    load_options = (defer(Product.label_text),)
    edit_template = "products/edit.html"

    column_list = ("name", "category", "barcode", "price_minor", "stock", "active")
    column_labels = {"name": "Product", "price_minor": "Price", "active": "Status"}
    column_sortable_list = (
        ("name", ("name", "id")),
        ("price_minor", ("price_minor", "id")),
        ("stock", ("stock", "id")),
    )
    column_default_sort = [("created_at", True), ("id", False)]

    def get_tabs(self) -> dict[str, Tab]:
        return {
            "all": Tab("All"),
            "for-sale": Tab("For sale", IS_FOR_SALE),
            "no-price": Tab("No price", Product.active & Product.price_minor.is_(None)),
            "hidden": Tab("Hidden", ~Product.active),
        }

    def build_search_condition(self, text: str) -> Condition:
        return build_product_search_condition(text)

    def get_record_name(self, record: Product) -> str:
        return record.name

    def has_wrong_check_digit(self, record: Product) -> bool:
        return bool(record.barcode and not cells.is_barcode_valid(record.barcode))

    def lock_dependencies(self) -> None:
        get_library(lock=True)

    def save_record(self, form: ProductForm, record: Product) -> None:
        form.write_record(record)
        save_products([record])

    @expose("/label-preview/", methods=("POST",))
    def preview_label(self) -> str:
        text = clean_text(request.form.get("text"))
        if len(text) > MAX_LABEL_LENGTH:
            abort(413)
        return self.render("products/label_preview.html", entries=get_library().parse_label(text))
