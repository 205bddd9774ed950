<!DOCTYPE html><title>Video Desk</title>
