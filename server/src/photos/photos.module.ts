import {Module, type OnModuleInit} from '@nestjs/common';
import {HttpAdapterHost} from '@nestjs/core';
import {leavePhotosUnread} from './photo-upload.ts';
import {PhotosController} from './photos.controller.ts';
import {PhotosService} from './photos.service.ts';

@Module({
  controllers: [PhotosController],
  providers: [PhotosService],
})
export class PhotosModule implements OnModuleInit {
  constructor(private readonly host: HttpAdapterHost) {}

  onModuleInit(): void {
    leavePhotosUnread(this.host.httpAdapter.getInstance());
  }
}
