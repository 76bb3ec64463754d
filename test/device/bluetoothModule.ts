const coded = (code, message = code) => Object.assign(new Error(message), { code });

/** As android.util.Base64.DEFAULT writes it. */
const androidBase64 = (bytes) =>
  Buffer.from(bytes)
    .toString("base64")
    .replace(/.{1,76}/g, "$&\n");

/** The replies and error codes of react-native-bluetooth-classic's Java module, read from its source. */
export function createNativeBluetooth(device) {
  const phone = {
    enabled: true,
    agreesToEnable: true,
    inRange: true,
    brokenPipe: false,
    connectMs: 0,
    paperReply: 0x12,
    connecting: false,
    connection: null,
    received: [],
    unread: [],
  };

  function requireRadio() {
    if (!phone.enabled) throw coded("BLUETOOTH_NOT_ENABLED");
  }
  function requireConnection() {
    requireRadio();
    if (!phone.connection) throw coded("NOT_CURRENTLY_CONNECTED");
  }

  const module = {
    openBluetoothSettings: jest.fn(),
    isBluetoothEnabled: async () => phone.enabled,
    async requestBluetoothEnabled() {
      if (!phone.agreesToEnable) throw coded("EUNSPECIFIED", "User did not enable Bluetooth");
      return (phone.enabled = true);
    },
    getBondedDevices: jest.fn(async () => {
      requireRadio();
      const uncategorized = { deviceClass: 7936, majorClass: 7936 };
      return [{ ...device, id: device.address, bonded: true, deviceClass: uncategorized }];
    }),
    connectToDevice: jest.fn(async (_address, options) => {
      requireRadio();
      if (phone.connecting) throw coded("ALREADY_CONNECTING");
      if (phone.connection) return device;
      phone.connecting = true;
      await new Promise((resolve) => setTimeout(resolve, phone.connectMs));
      phone.connecting = false;
      if (!phone.inRange) throw coded("EUNSPECIFIED");
      Object.assign(phone, { connection: options, brokenPipe: false });
      return device;
    }),
    async disconnectFromDevice() {
      requireConnection();
      phone.connection = null;
      return true;
    },
    async writeToDevice(_address, base64) {
      requireConnection();
      if (phone.brokenPipe) throw coded("WRITE_FAILED");
      const bytes = Buffer.from(base64, "base64");
      if (bytes.toString("hex") === "100404") phone.unread.push(phone.paperReply);
      else phone.received.push(...bytes);
      return true;
    },
    async readFromDevice() {
      requireConnection();
      return androidBase64(phone.unread.splice(0));
    },
  };
  return { phone, module };
}
