"""Read and write the slaves of serve.test.ts with pymodbus, and print the results as JSON.

The arguments are the serial port and the framing, rtu or ascii.
"""

import json
import struct
import sys

from pymodbus.client import ModbusSerialClient
from pymodbus.register_read_message import ReadWriteMultipleRegistersRequest
from pymodbus.register_write_message import MaskWriteRegisterRequest
from pymodbus.transaction import ModbusAsciiFramer, ModbusRtuFramer

FRAMERS = {"rtu": ModbusRtuFramer, "ascii": ModbusAsciiFramer}
# The types that struct knows, in the order of STANDARD_VALUES in serve.test.ts.
STANDARD_LAYOUT = struct.Struct(">HhIifQqd4s")
STANDARD_WORD_COUNT = STANDARD_LAYOUT.size // 2
WORD_LAYOUT = struct.Struct(f">{STANDARD_WORD_COUNT}H")
VENDOR_WORD_COUNT = 14


def read_values(read_registers) -> dict:
    """Return the standard types as text, and the vendor types after them as hex words."""
    words = read_registers(0, STANDARD_WORD_COUNT + VENDOR_WORD_COUNT, slave=1).registers
    values = STANDARD_LAYOUT.unpack(WORD_LAYOUT.pack(*words[:STANDARD_WORD_COUNT]))
    return {
        "standard": [value.decode() if isinstance(value, bytes) else str(value) for value in values],
        "vendor": " ".join(f"{word:04X}" for word in words[STANDARD_WORD_COUNT:]),
    }


def run_requests(client: ModbusSerialClient) -> dict:
    """Use every supported function code, and provoke each exception."""
    results = {
        "holding": read_values(client.read_holding_registers),
        "input": read_values(client.read_input_registers),
        "discreteInputs": client.read_discrete_inputs(0, 3, slave=1).bits[:3],
    }

    new_bytes = STANDARD_LAYOUT.pack(1, -2, 3, -4, 5.5, 2**63 + 1, -7, 8.25, b"WXYZ")
    client.write_registers(0, [*WORD_LAYOUT.unpack(new_bytes), *[1] * VENDOR_WORD_COUNT], slave=1)
    results["written"] = read_values(client.read_holding_registers)

    client.write_coils(0, [False, True], slave=1)
    client.write_coil(2, False, slave=1)
    results["coils"] = client.read_coils(0, 3, slave=1).bits[:3]

    results["repeatedWrites"] = [client.write_register(0, 9, slave=2).value for _ in range(3)]
    read_write = ReadWriteMultipleRegistersRequest(
        read_address=0, read_count=2, write_address=1, write_registers=[77], unit=1
    )
    results["readWrite"] = client.execute(read_write).registers

    exception_responses = [
        client.execute(MaskWriteRegisterRequest(0, 0xFF, 0, unit=1)),
        client.read_holding_registers(500, 1, slave=1),
        client.read_holding_registers(500, 126, slave=1),
    ]
    results["exceptionCodes"] = [response.exception_code for response in exception_responses]
    return results


with ModbusSerialClient(sys.argv[1], framer=FRAMERS[sys.argv[2]], baudrate=9600) as serial_client:
    print(json.dumps(run_requests(serial_client)))
