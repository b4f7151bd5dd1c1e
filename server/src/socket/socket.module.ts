import {Module} from '@nestjs/common';
import {SessionsModule} from '../auth/sessions.module.ts';
import {PushModule} from '../push/push.module.ts';
import {SocketGateway} from './socket.gateway.ts';

@Module({imports: [PushModule, SessionsModule], providers: [SocketGateway]})
export class SocketModule {}
