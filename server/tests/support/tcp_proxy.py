import contextlib
import socket
import threading


class TcpProxy:
    """Forwards a loopback port to a server, and can simulate that server's outage."""

    def __init__(self, host, port):
        self.target = (host, port)
        self.is_available = True
        self.connections = []
        self.listener = socket.create_server(("127.0.0.1", 0))
        self.port = self.listener.getsockname()[1]
        threading.Thread(target=self._accept_connections, daemon=True).start()

    @contextlib.contextmanager
    def simulate_outage(self):
        self.is_available = False
        self._drop_connections()
        try:
            yield
        finally:
            self.is_available = True

    def close(self):
        self.listener.close()
        self._drop_connections()

    def _drop_connections(self):
        while self.connections:
            with contextlib.suppress(OSError), self.connections.pop() as connection:
                connection.shutdown(socket.SHUT_RDWR)

    def _accept_connections(self):
        with contextlib.suppress(OSError):
            while True:
                client, _address = self.listener.accept()
                if not self.is_available:
                    client.close()
                    continue
                server = socket.create_connection(self.target)
                self.connections += [client, server]
                for pair in ((client, server), (server, client)):
                    threading.Thread(target=self._forward_bytes, args=pair, daemon=True).start()

    def _forward_bytes(self, source, destination):
        with contextlib.suppress(OSError):
            while content := source.recv(65536):
                destination.sendall(content)
            destination.shutdown(socket.SHUT_WR)
