"""Tells an order's owner what happened: in the open app, and by email."""

from tresswise.mail.operations import queue_email
from tresswise.money import format_money
from tresswise.orders.models import Order, OrderEventType
from tresswise.payments.models import Refund
from tresswise.realtime import emit_to_user

EMAIL_FOOTER = "You can follow your orders, or turn these emails off, in Tresswise under Settings."


def describe_purchase(order: Order) -> str:
    lines = [
        f"{item.quantity} × {item.name}: {format_money(item.total_minor, order.currency)}"
        for item in order.items
    ]
    lines.append(f"Shipping: {format_money(order.shipping_minor, order.currency)}")
    lines.append(f"Total: {format_money(order.total_minor, order.currency)}")
    if order.address:
        lines += ["", "We'll send it to:", order.address.name, *order.address.lines]
    return "\n".join(lines)


def compose_email(order: Order, event_type: OrderEventType) -> tuple[str, str] | None:
    """Return the end of the subject and the body, or None when the event needs no email."""
    match event_type:
        case OrderEventType.PAYMENT_SUCCEEDED:
            return "is confirmed", (
                f"Thank you for your order.\n\n{describe_purchase(order)}\n\n"
                "Import duties and taxes aren't included. "
                "You can cancel within an hour of paying, unless we've already shipped it."
            )
        case OrderEventType.PAYMENT_DECLINED:
            return "wasn't paid", "The payment was declined. Your items are still in your cart."
        case OrderEventType.PAYMENT_MISMATCHED:
            return "wasn't completed", "The payment didn't match the total, so we're refunding it."
        case OrderEventType.EXPIRED:
            return "has expired", "We didn't receive a payment. Your items are still in your cart."
        case OrderEventType.CANCELLED if order.paid_at:
            total = format_money(order.total_minor, order.currency)
            return "is cancelled", f"We've cancelled your order and are refunding {total}."
        case OrderEventType.CANCELLED:
            return "is cancelled", "We've cancelled your order before payment."
        case OrderEventType.SHIPPED:
            return "is on its way", f"Your order has shipped. Tracking: {order.tracking_number}"
        case OrderEventType.DELIVERED:
            return "has arrived", "Your order was delivered. Open it to add it to your shelf."
    return None


def notify_owner(order: Order, topic: str, email: tuple[str, str] | None) -> None:
    if order.user is None:
        return
    emit_to_user(order.user.id, "order_updated", {"orderId": str(order.id), "status": order.status})
    if email and order.user.order_emails_enabled:
        subject_ending, body = email
        queue_email(
            order.user,
            deduplication_key=f"order:{order.id}:{topic}",
            subject=f"Your order {order.number} {subject_ending}",
            body=f"{body}\n\n{EMAIL_FOOTER}\n",
        )


def announce_event(order: Order, event_type: OrderEventType) -> None:
    notify_owner(order, event_type, compose_email(order, event_type))


def announce_refund(refund: Refund) -> None:
    amount = format_money(refund.amount_minor, refund.currency)
    body = f"We've refunded {amount}. Your bank may take up to 10 working days to show it."
    notify_owner(refund.payment.order, f"refund:{refund.id}", ("has been refunded", body))
