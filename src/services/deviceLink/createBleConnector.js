import { LINK_FAILURE } from '../../constants/deviceLink';
import { toLinkError } from './bleErrors';
import { createCancellationToken, sleep } from './cancellation';
import { createBleConnection } from './createBleConnection';
import { createEmitter } from './createEmitter';
import { DeviceLinkError } from './DeviceLink';

export const RETRY_DELAY_MS = 500;

/**
 * Keeps at most one device connected. A request lasts from `connect` until it
 * fails, its connection is lost, or it is ended by `disconnect` or another id.
 */
export const createBleConnector = ({ adapter, permissions }) => {
  const packetEmitter = createEmitter();
  const disconnectEmitter = createEmitter();
  let activeRequest = null;
  let pendingClose = Promise.resolve();

  const endRequest = reason => {
    const request = activeRequest;
    activeRequest = null;
    request?.token.cancel(reason);
    if (request?.connection) {
      pendingClose = request.connection.close();
    }
  };

  const dropConnection = reason => {
    const wasEstablished = activeRequest?.isEstablished;
    endRequest(reason);
    if (wasEstablished) {
      disconnectEmitter.emit(reason);
    }
  };

  // The library's disconnect event has no cause and can precede the state event.
  const handleLoss = async request => {
    const reason = (await adapter.isDisabled())
      ? LINK_FAILURE.BLUETOOTH_OFF
      : LINK_FAILURE.DISCONNECTED;
    if (request === activeRequest) {
      dropConnection(reason);
    }
  };

  const ensurePermission = async request => {
    const { token } = request;
    if (await token.run(() => permissions.checkPermissions('connect'))) {
      return;
    }
    const isGranted =
      request.canPrompt &&
      (await token.run(() => permissions.requestPermissions('connect')));
    if (!isGranted) {
      throw new DeviceLinkError(LINK_FAILURE.PERMISSION_DENIED);
    }
  };

  const openConnection = request =>
    request.token.run(() => {
      request.connection = createBleConnection({
        manager: adapter.getManager(),
        deviceId: request.deviceId,
        onPacket: packetEmitter.emit,
        onLoss: () => handleLoss(request),
      });
      return request.connection.open();
    });

  // Android's GATT error 133 often clears on a second attempt.
  const openConnectionWithRetry = async request => {
    try {
      return await openConnection(request);
    } catch (error) {
      if (error.reason !== LINK_FAILURE.UNREACHABLE) {
        throw error;
      }
      await request.token.run(request.connection.close);
      await sleep(RETRY_DELAY_MS, request.token);
      return openConnection(request);
    }
  };

  const processRequest = async request => {
    const { token } = request;
    try {
      await ensurePermission(request);
      await adapter.waitUntilEnabled({ token, canPrompt: request.canPrompt });
      // A close that is still in progress would end the new connection.
      await token.run(() => pendingClose);
      const deviceInfo = await openConnectionWithRetry(request);
      token.throwIfCancelled();
      request.isEstablished = true;
      return deviceInfo;
    } catch (error) {
      const linkError = toLinkError(error, LINK_FAILURE.UNREACHABLE);
      if (request === activeRequest) {
        endRequest(linkError.reason);
      }
      throw linkError;
    }
  };

  const connect = (deviceId, { canPrompt = false } = {}) => {
    if (activeRequest !== null && activeRequest.deviceId === deviceId) {
      // A user action that joins an automatic reconnect may still prompt.
      activeRequest.canPrompt ||= canPrompt;
      return activeRequest.result;
    }

    endRequest(LINK_FAILURE.DISCONNECTED);
    const request = {
      deviceId,
      canPrompt,
      token: createCancellationToken(),
      connection: null,
      isEstablished: false,
    };
    activeRequest = request;
    request.result = processRequest(request);
    return request.result;
  };

  const disconnect = async () => {
    endRequest(LINK_FAILURE.DISCONNECTED);
    await pendingClose;
  };

  const sendCommand = async value => {
    if (!activeRequest?.isEstablished) {
      throw new DeviceLinkError(LINK_FAILURE.DISCONNECTED);
    }
    await activeRequest.connection.sendCommand(value);
  };

  adapter.onDisabled(() => dropConnection(LINK_FAILURE.BLUETOOTH_OFF));

  return {
    connect,
    disconnect,
    sendCommand,
    onPacket: packetEmitter.subscribe,
    onDisconnect: disconnectEmitter.subscribe,
  };
};
