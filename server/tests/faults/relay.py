import socket
from contextlib import suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread


class TcpRelay(ThreadingTCPServer):
    """Forwards a loopback port to `target_address`, except between `disconnect` and `reconnect`."""

    daemon_threads = True

    def __init__(self, target_address):
        self.target_address = target_address
        self.is_connected = True
        self.open_sockets = []
        super().__init__(("127.0.0.1", 0), _RelayHandler)
        self.port = self.server_address[1]
        Thread(target=self.serve_forever, daemon=True).start()

    def disconnect(self):
        self.is_connected = False
        for open_socket in self.open_sockets:
            with suppress(OSError):
                open_socket.shutdown(socket.SHUT_RDWR)

    def reconnect(self):
        self.is_connected = True

    def server_close(self):
        self.shutdown()
        super().server_close()


class _RelayHandler(BaseRequestHandler):
    def handle(self):
        if self.server.is_connected:
            with socket.create_connection(self.server.target_address) as target:
                self.server.open_sockets += [self.request, target]
                Thread(target=_copy_bytes, args=[target, self.request], daemon=True).start()
                _copy_bytes(self.request, target)


def _copy_bytes(source, destination):
    with suppress(OSError):
        while data := source.recv(65536):
            destination.sendall(data)
